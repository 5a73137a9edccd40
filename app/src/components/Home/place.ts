/** Where the user is on Home. The live Home takes it over from the launch's. */
export interface HomePlace {
  scrolled: number;
  chartRange: string;
}

export const newHomePlace = (): HomePlace => ({
  scrolled: 0,
  chartRange: '1Y',
});
