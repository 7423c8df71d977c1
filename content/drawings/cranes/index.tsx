import type { Drawing } from '../drawing';
import { BlockAgainstTip, ThreePartReeving } from './BoomTips';
import { CrawlerCrane, LatticeTruckCrane } from './LatticeCranes';
import { BoomTruck, CraneDimensions, TelescopicCraneParts } from './TelescopicCranes';
import { CrawlerQuadrants, TippingLines, TruckQuadrants } from './TopViews';

export const craneDrawings: Drawing[] = [
  {
    id: 'crane-crawler',
    alt: 'A lattice crawler crane. Part 1 is a tall frame on the rear of the upperworks. Part 2 is a heavy line from the boom tip back to part 4, a fitting reeved to the top of that frame. Part 3 is a strut from the upperworks to the back of the lower boom.',
    element: <CrawlerCrane />,
  },
  {
    id: 'crane-lattice-truck',
    alt: 'A lattice truck crane. Part 1 is the tapered lowest boom section and part 2 the straight section above it. Part 3 is a lighter lattice that angles out from the boom point. Part 4 is a single line hanging from its end to a ball.',
    element: <LatticeTruckCrane />,
  },
  {
    id: 'crane-telescopic',
    alt: 'A rough terrain crane. Part 1 is a barrel and rod between the upperworks and the underside of the boom. Part 2 is a small weight around the hoist rope, chained below the boom tip. Part 3 is a slab at the rear of the upperworks. Part 4 is the foot of a jack.',
    element: <TelescopicCraneParts />,
  },
  {
    id: 'crane-boom-truck',
    alt: 'A boom truck with its boom over the bed and its tires off the ground. Jack 1 is at the front bumper, jack 2 under the crane and jack 4 behind the rear axles. Part 3 is a platform on the truck frame, below the turret, where a person stands at a bank of levers. Part 5 is a tapered lattice along the side of the boom.',
    element: <BoomTruck />,
  },
  {
    id: 'crane-dimensions',
    alt: 'A telescopic crane with four marks: 1 runs along the boom from foot pin to tip sheave, 2 is the wedge between the boom and a level line, 3 runs level from the center of the turntable to below the hook, and 4 runs from the ground up to the tip sheave.',
    element: <CraneDimensions />,
  },
  {
    id: 'block-at-tip',
    alt: 'A hook block has risen until it touches the boom tip, with no rope showing between them. An arrow points up.',
    element: <BlockAgainstTip />,
  },
  {
    id: 'reeving',
    alt: 'A rope runs up the boom, over a tip sheave, down around the sheave of the hook block, up over a second tip sheave and down again to end on top of the block.',
    element: <ThreePartReeving />,
  },
  {
    id: 'quadrants-truck',
    alt: 'A truck crane from above, with dashed lines from its center of rotation through the four jacks. Spot 1 is beyond the driving cab. Spot 2, where the boom points, lies between the lines through the two jacks on one side. Spot 3 lies between the lines through the two jacks farthest from the driving cab, and spot 4 just outside them.',
    element: <TruckQuadrants />,
  },
  {
    id: 'quadrants-crawler',
    alt: 'A crawler crane from above, with its track ends numbered 1 to 4 clockwise. The loaded boom passes over end 2, and the counterweight points at end 4.',
    element: <CrawlerQuadrants />,
  },
  {
    id: 'tipping-lines',
    alt: 'A crane on outriggers from above, lifting over one side. Four lines run lengthwise: 1 through the floats far from the load, 2 through the center of rotation, 3 through the tires near the load and 4 through the floats near the load.',
    element: <TippingLines />,
  },
];
