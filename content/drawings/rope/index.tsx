import type { Drawing } from '../drawing';
import { Birdcage, BrokenWires, CoreProtrusion, Crushing, Kink } from './Damage';
import { CaliperOnFlats, LayLengths } from './Measuring';

export const ropeDrawings: Drawing[] = [
  {
    id: 'rope-kink',
    alt: 'A wire rope that twists sharply over itself, where a loop has been pulled so tight that its eye has closed.',
    element: <Kink />,
  },
  {
    id: 'rope-birdcage',
    alt: 'A wire rope whose outer strands have all spread into an open bulge. The center runs straight through, seen between them.',
    element: <Birdcage />,
  },
  {
    id: 'rope-core-protrusion',
    alt: 'A wire rope with a knot of thinner, darker strands pushing out from inside, through a gap between two outer strands.',
    element: <CoreProtrusion />,
  },
  {
    id: 'rope-crushing',
    alt: 'A wire rope with a wide stretch of flat-faced strands. Its cross section there is a low oval, while elsewhere it is round.',
    element: <Crushing />,
  },
  {
    id: 'rope-broken-wires',
    alt: 'A six-strand rope with a length marked 1. Within that length four wires have snapped, each in a different strand.',
    element: <BrokenWires />,
  },
  {
    id: 'rope-lay',
    alt: 'A six-strand rope with one strand tinted. Four lengths start where it touches the bottom edge: 1 spans a strand and a half, 2 spans three strands, 3 ends where the tinted strand next touches the bottom edge, and 4 ends one strand beyond that.',
    element: <LayLengths />,
  },
  {
    id: 'rope-caliper',
    alt: 'The end of a six-strand rope in a caliper. Each jaw rests on two neighboring strands.',
    element: <CaliperOnFlats />,
  },
];
