/** Leg tension ÷ the leg's share of the load, to three decimals as rigging tables print it. */
export const tensionFactor = (angleFromHorizontal: number) =>
  Math.round(1000 / Math.sin((angleFromHorizontal * Math.PI) / 180)) / 1000;
