import type {GraphSpec} from '../../../types/definition';
import type {Choices} from './choices';
import {layoutOf} from './choices';
import type {Rear, Shared, Squat} from './fields';

const TRAVEL_MM = 75;

const around = <const Key extends string>(
  label: string,
  variable: Key,
  now: number,
  reach: number,
) => ({label, result: 'antiPct', variable, min: now - reach, max: now + reach}) as const;

const byTravel = ({travelMm}: Shared) =>
  around('By travel', 'travelMm', 0, Math.max(TRAVEL_MM, Math.abs(travelMm)));

type Graphs<Given> = GraphSpec<keyof Given & string, 'antiPct' | 'axleRotationDeg'>[];

/** Anti % through the travel where that is known, and by the height that is easiest to change. */
export function graphsOf(view: Shared & Choices): Graphs<Shared> {
  switch (layoutOf(view)) {
    case 'angle':
      return [around('By angle', 'armAngleDeg', view.armAngleDeg, 10)];
    case 'links':
      return [
        byTravel(view),
        {...byTravel(view), label: 'Axle rotation', result: 'axleRotationDeg'},
        around('By upper bolt', 'upperChassisZMm', view.upperChassisZMm, 50),
      ];
    case 'wishbones':
      return [
        around('By upper rear pivot', 'upperRearZMm', view.upperRearZMm, 25),
        around('By lower front pivot', 'lowerFrontZMm', view.lowerFrontZMm, 25),
      ];
    case 'strut':
      return [around('By front pivot', 'lowerFrontZMm', view.lowerFrontZMm, 25)];
    default:
      return [around('By instant center height', 'instantCenterZMm', view.instantCenterZMm, 250)];
  }
}

export const rearGraphsOf = (view: Rear & Choices): Graphs<Rear> =>
  view.geometry === 'torqueArm'
    ? [
        around('By lower axle bolt', 'lowerAxleZMm', view.lowerAxleZMm, 50),
        around('By arm length', 'torqueArmXMm', view.torqueArmXMm, 300),
      ]
    : graphsOf(view);

export const squatGraphsOf = (view: Squat): Graphs<Squat> =>
  view.axle === 'chain'
    ? [byTravel(view), around('By pivot height', 'swingarmPivotZMm', view.swingarmPivotZMm, 20)]
    : rearGraphsOf(view);
