import type {LeafValues} from './fields';
import type {LeafModel} from './model/formula';

/** The pack as it is, by its free arch and its travel to the overload, which no load or hanger changes. */
export function restateOffTheVehicle(values: LeafValues, {packs, supports}: LeafModel) {
  if (!supports) return undefined;
  const {arched, contactN} = supports.asItIs;
  const byArch = arched && values.archAt === 'loaded';
  const byGap = values.overloadBy === 'gap' && Number.isFinite(contactN);
  return {
    label: 'To keep the same spring, Apply also restates what you measured on the vehicle',
    sets: {
      ...(byArch && ({archAt: 'free', archMm: arched.free.archMm} as const)),
      // A length straight across was taken with the loaded arch.
      ...(byArch &&
        values.lengthBy === 'straight' &&
        ({lengthBy: 'curve', lengthMm: packs.lengthMm} as const)),
      ...(byGap &&
        ({
          overloadBy: 'travel',
          overloadTravelMm: contactN / (packs.modulusMpa * packs.asItIs.rate),
        } as const)),
    },
  };
}
