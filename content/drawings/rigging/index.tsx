import type { Drawing } from '../drawing';
import { ClippedEye, LopsidedLoad, ReversedWedgeSocket, SideLoadedShackle } from './Hardware';
import { BasketHitch, BridleHitch, ChokerHitch, VerticalHitch } from './Hitches';
import { AngledSlings, PlumbSlings } from './SlingAngles';

const angledSlings = (degrees: number, halfSpan: number): Drawing => ({
  id: `sling-angle-${degrees}`,
  alt: `Two equal slings run from a master link on the hook to the ends of a level load. Each rises at ${degrees} degrees from horizontal.`,
  element: <AngledSlings degrees={degrees} halfSpan={halfSpan} />,
});

export const riggingDrawings: Drawing[] = [
  {
    id: 'hitch-vertical',
    alt: 'One sling runs straight down from the hook to a single lug on top of the load.',
    element: <VerticalHitch />,
  },
  {
    id: 'hitch-choker',
    alt: 'One sling wraps around a pipe, passes through its own lower eye and runs up to the hook.',
    element: <ChokerHitch />,
  },
  {
    id: 'hitch-basket',
    alt: 'One sling passes under a pipe, and both of its eyes are on the hook.',
    element: <BasketHitch />,
  },
  {
    id: 'hitch-bridle',
    alt: 'Two sling legs spread from one link on the hook to two separate lugs on the load.',
    element: <BridleHitch />,
  },
  {
    id: 'sling-angle-90',
    alt: 'Two equal slings hang from a lifting beam to the ends of a level load. Each stands at 90 degrees from horizontal.',
    element: <PlumbSlings />,
  },
  angledSlings(60, 81),
  angledSlings(45, 132),
  angledSlings(30, 166),
  {
    id: 'rope-clips',
    alt: 'A wire rope eye with three U-bolt clips. Clips 1 and 2 have their saddles and nuts on the long part of the rope. Clip 3 has its saddle and nuts on the short tail.',
    element: <ClippedEye />,
  },
  {
    id: 'wedge-socket',
    alt: 'A cutaway wedge socket with its wedge narrow end up. The loaded line bends at the mouth to follow the sloping side. The short, seized tail leaves along the straight side, on a dashed line through the pin.',
    element: <ReversedWedgeSocket />,
  },
  {
    id: 'shackle-loading',
    alt: 'A screw pin shackle stands upright on a lug. A sling pulls on the side of its bow, parallel to the pin and square to the dashed centerline.',
    element: <SideLoadedShackle />,
  },
  {
    id: 'lopsided-load',
    alt: 'A load that is tall at its left end, with four positions above it: 1 near the left end, 2 over a circle with black and white quarters, 3 at mid-length and 4 over the low right part.',
    element: <LopsidedLoad />,
  },
];
