import type {ResultField} from '../../types/calculator';
import type {Field, Inputs, VehicleType} from '../../types/field';
import type {Recipe} from './recipe';

/** An item keeps its identity while the same adaptations hold, so that it is not redrawn. */
export function adapting<Item extends Field | ResultField>(rules: Recipe['adapt']) {
  const made = new Map<string, Item>();
  return (item: Item, values: Inputs, vehicleType: VehicleType): Item => {
    const adaptations = rules?.[item.key];
    if (!adaptations) return item;
    const holds = adaptations.map(({when}) => when(values, vehicleType));
    const name = `${item.key} ${holds}`;
    const adapted: Item =
      made.get(name) ?? Object.assign({}, item, ...adaptations.filter((_, at) => holds[at]));
    made.set(name, adapted);
    return adapted;
  };
}
