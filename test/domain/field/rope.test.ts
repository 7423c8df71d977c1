import { OTHER_DAMAGE } from '../../../src/domain/field/rope';
import { readRope, ropeDraftOf } from '../../../src/domain/field/ropeDraft';
import { sampleInspection } from '../../support/records';

const read = (patch) =>
  readRope({ ...ropeDraftOf(null), ropeId: 'Main', diameterIn: '3/4', ...patch });

test.each([
  [{}, 'pass', 'pass'],
  [{ brokenPerLay: '1' }, 'marginal', 'marginal'],
  [{ brokenPerLay: '2' }, 'marginal', 'marginal'],
  [{ brokenPerLay: '3' }, 'marginal', 'fail'],
  [{ brokenPerLay: '5' }, 'marginal', 'fail'],
  [{ brokenPerLay: '6' }, 'fail', 'fail'],
  [{ brokenPerStrand: '2' }, 'marginal', 'marginal'],
  [{ brokenPerStrand: '3' }, 'fail', 'fail'],
  [{ corrosion: 'light' }, 'marginal', 'marginal'],
  [{ corrosion: 'severe' }, 'fail', 'fail'],
  [{ diameterLossPct: '2.99' }, 'pass', 'pass'],
  [{ diameterLossPct: '3' }, 'marginal', 'marginal'],
  [{ diameterLossPct: '5' }, 'marginal', 'marginal'],
  [{ diameterLossPct: '5.01' }, 'fail', 'fail'],
  [{ kink: true }, 'fail', 'fail'],
  [{ birdcage: true }, 'fail', 'fail'],
  ...Object.keys(OTHER_DAMAGE).map((damage) => [{ otherDamage: [damage] }, 'fail', 'fail']),
])('%j is %s on running rope and %s on standing rope', (patch, running, standing) => {
  expect(read(patch).judgement.result).toBe(running);
  expect(read({ ...patch, ropeType: 'standing' }).judgement.result).toBe(standing);
});

test('every criterion met is listed, and breaks in a strand count in the lay', () => {
  expect(read({ brokenPerStrand: '6', kink: true }).judgement.triggeredCriteria).toEqual([
    '6 or more broken wires in one lay',
    '3 or more broken wires in one strand in one lay',
    'Kink',
  ]);
});

test.each([
  { brokenPerLay: '1.5' },
  { brokenPerLay: '' },
  { diameterLossPct: '100.01' },
  { diameterIn: '0' },
  { diameterIn: '' },
  { diameterIn: 'big', kink: true },
])('%j gives no verdict and nothing to save', (patch) => {
  expect(read(patch)).toMatchObject({ judgement: null, inspection: null });
});

test('a fail shows before the diameter is entered, but cannot be saved', () => {
  expect(read({ diameterIn: '', brokenPerLay: '6' })).toMatchObject({
    judgement: { result: 'fail' },
    inspection: null,
  });
});

test('an inspection that is opened and saved again is unchanged', () => {
  const saved = sampleInspection(1, {
    diameterIn: '1-1/8',
    brokenPerLay: '2',
    otherDamage: ['heat'],
  });
  expect(saved).toMatchObject(readRope(ropeDraftOf(saved)).inspection);
});
