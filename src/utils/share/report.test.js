import {calculatorById} from '../calculators';
import {formOf} from '../testing/forms';
import {displayUnit} from '../units/units';
import {reportText} from './report';

test('a report has the inputs and results in the user’s units, with examples marked', () => {
  const form = formOf(calculatorById('coilSpring'), {system: 'english'})
    .choose({diameterAt: 'inside'})
    .type({wireDiameterMm: 12.7, coilDiameterMm: 63.5});
  const reader = {
    unitOf: ({quantity = 'number'}) => displayUnit(quantity, 'english'),
    notation: {decimalSeparator: '.', decimals: 1},
  };
  // 11,501,482 × 0.5⁴ ÷ (8 × 3³ × 8) = 416.0
  expect(reportText({...form, title: 'Rear coils', outcome: form}, reader)).toBe(`Rear coils

Inputs
Wire diameter: 0.5 in
Coil measured at: Inside
Inside diameter: 2.5 in
Active coils: 8 (example, not measured)
Shear modulus: 11,501,482 psi
Dead end coils: 2

Results, which rest on examples
Spring rate: 416.0 lb/in
Outside diameter: 3.5 in
Mean diameter: 3.0 in
Inside diameter: 2.5 in
Spring index: 6.0
Solid height: 5.0 in`);
});
