import type {Inputs} from './field';
import type {Entries, VehicleType} from './records';

/** A calculator, tied to a configuration unless it is a Quick calc. */
export interface Subject {
  readonly calculatorId: string;
  readonly configurationId?: string;
}

interface Snapshot extends Subject {
  readonly inputs: Inputs;
  readonly vehicleType?: VehicleType;
  /** The fields whose values are still examples. */
  readonly exampleKeys: readonly string[];
}

export type Routes = {
  Home: undefined;
  VehicleEditor: {vehicleId?: string};
  VehicleDetail: {vehicleId: string};
  Catalog: {vehicleId?: string};
  Calculator: Subject;
  SaveAs: Subject & {readonly entries: Entries};
  Graph: Snapshot;
  Geometry: Snapshot;
  Help: {calculatorId: string; topic: string};
  Settings: undefined;
};
