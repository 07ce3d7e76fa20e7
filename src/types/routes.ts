import type {Entries} from './records';

/** A calculator, tied to a configuration unless it is a Quick calc. */
export interface FormAddress {
  readonly calculatorId: string;
  readonly configurationId?: string;
}

/** A form as it stood when another screen was opened from it. */
export interface Snapshot extends FormAddress {
  readonly entries: Entries;
}

export type Routes = {
  Home: undefined;
  VehicleEditor: {vehicleId?: string};
  VehicleDetail: {vehicleId: string};
  Catalog: {vehicleId?: string};
  Calculator: FormAddress;
  SaveAs: Snapshot;
  Graph: Snapshot;
  Geometry: Snapshot;
  Help: {title: string; body: string};
  Settings: undefined;
};
