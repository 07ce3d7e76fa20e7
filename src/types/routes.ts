import type {Inputs} from './field';

/** A calculator, tied to a configuration unless it is a Quick calc. */
export interface Subject {
  readonly calculatorId: string;
  readonly configurationId?: string;
}

interface Snapshot extends Subject {
  readonly inputs: Inputs;
}

export type Routes = {
  Home: undefined;
  VehicleEditor: {vehicleId?: string};
  VehicleDetail: {vehicleId: string};
  Catalog: {vehicleId?: string};
  Calculator: Subject;
  SaveAs: Snapshot;
  Graph: Snapshot;
  Geometry: Snapshot;
  Help: {calculatorId: string; topic: string};
  Settings: undefined;
};
