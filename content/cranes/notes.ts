export const CRANE_NOTES = [
  'Ratings are gross capacities in pounds, for a level crane on firm ground.',
  'Deduct every hook block and ball, working or idle, the auxiliary head, all rigging, and the listed figure for the jib. Hoist rope is already allowed for in the ratings.',
  'Between listed radii, use the next longer radius. Between listed boom lengths, use the lower of the two neighboring ratings. Between listed boom angles, use the next lower angle.',
  'An asterisk (*) marks a rating limited by strength. All others are limited by tipping.',
  'A blank cell means no lifting at that boom length and radius.',
  'The reeving can limit the load: never exceed the line pull times the parts of line.',
];
