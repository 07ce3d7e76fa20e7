import type {ResultField} from '../../types/calculator';
import type {Field, Inputs} from '../../types/field';
import type {VehicleType} from '../../types/records';
import type {Adapter, Recipe} from './recipe';

/** An item keeps its identity while its adaptation stays the same, so that it is not redrawn. */
function adapting<Item extends Field | ResultField>(rules: Recipe['adapt']) {
  const last = new Map<string, {text: string; item: Item}>();
  return (item: Item, values: Inputs, vehicleType: VehicleType | undefined): Item => {
    const adaptation = rules?.[item.key]?.(values, vehicleType);
    if (!adaptation) return item;
    const text = JSON.stringify(Object.entries(adaptation));
    const known = last.get(item.key);
    const adapted = known?.text === text ? known : {text, item: {...item, ...adaptation}};
    last.set(item.key, adapted);
    return adapted.item;
  };
}

export function adapter(rules: Recipe['adapt']): Adapter {
  const field = adapting<Field>(rules);
  return {
    form: ({fields, values}, vehicleType) => ({
      fields: fields.map(plain => field(plain, values, vehicleType)),
      values,
    }),
    result: adapting<ResultField>(rules),
  };
}
