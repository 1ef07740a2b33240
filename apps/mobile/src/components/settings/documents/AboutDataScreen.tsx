import { GRADES, MIN_SCORE_BY_GRADE } from '@catkin/core/grade';

import { POLLEN_CREDIT } from '../../../format/labels';
import { joinWords } from '../../../format/text';
import { DocumentScreen, type DocumentSection } from './DocumentScreen';

const GRADE_BANDS = joinWords(
  GRADES.map((grade) =>
    grade === 'F' ? '**F** below that' : `**${grade}** from ${MIN_SCORE_BY_GRADE[grade]}`,
  ),
);

const SECTIONS: DocumentSection[] = [
  {
    icon: 'calculator-outline',
    title: 'How the grade works',
    markdown: `
Every day starts at 100 points.

- **Pollen** costs 10 points for each level of your highest allergen, up to 50.
- **Air** costs 1 point for every 10 on the AQI, up to 30.
- **Weather** costs 3 points for humidity over 80%, 3 for wind over 25 km/h (about 16 mph), 4 for a
  thunderstorm chance of 40% or more, and 2 for a pressure change over 6 hPa in 24 hours.

The score gives ${GRADE_BANDS}.

If pollen, air or weather is missing, there is no grade. A missing value never counts as zero.`,
  },
  {
    icon: 'earth-outline',
    title: 'Where the numbers come from',
    markdown: `
- **Pollen** is Google's forecast on the Universal Pollen Index, from 0 (none) to 5 (very high).
  It has one value a day, so the best time outside mostly follows the air.
- **Air** comes from the CAMS model through Open-Meteo. Catkin turns PM2.5, ozone, NO₂, SO₂ and CO
  into the US AQI with the EPA's method. It is a model with cells about 45 km wide, not a monitor
  on your street.
- **Weather** comes from Open-Meteo. Outside the contiguous US, the thunderstorm chance is inferred
  from the forecast's weather type.

Catkin looks for new data at most every 30 minutes. After 24 hours, a reading turns gray and raises
no alerts.`,
  },
  {
    icon: 'analytics-outline',
    title: 'What is estimated',
    markdown: `
- **Later days.** Past the end of the pollen forecast, usually days 6 and 7, Catkin averages the
  last three days. These days are labeled, and never become the best day or raise an alert.
- **Plants without data.** If your plant isn't reported where you are, the level of its type (tree
  or weed) stands in.
- **Smoke.** It is judged from PM2.5 alone, and can't identify a fire.
- **Seasons.** Countdowns and the typical-season map use approximate dates for US regions, compiled
  from clinic and consumer guides, with gaps estimated.
- **Map values.** A state's level is the average of one to three of its cities.`,
  },
  {
    icon: 'ribbon-outline',
    title: 'Credits',
    markdown: `
- ${POLLEN_CREDIT}, through the
  [Pollen API](https://developers.google.com/maps/documentation/pollen).
- Air and weather data by [Open-Meteo.com](https://open-meteo.com), under
  [CC BY 4.0](https://creativecommons.org/licenses/by/4.0/).
- Air forecasts by the [Copernicus Atmosphere Monitoring Service](https://atmosphere.copernicus.eu).
- The AQI scale is the [US EPA's](https://www.airnow.gov/aqi/aqi-basics/).
- City names and positions by [GeoNames](https://www.geonames.org), under CC BY 4.0.
- State outlines simplified from the [US Census Bureau's](https://www.census.gov) boundary files.`,
  },
];

export function AboutDataScreen() {
  return (
    <DocumentScreen
      title="About this data"
      summary="Your grade is half pollen, 30% air and 20% weather, worked out on your phone for the allergens you chose."
      sections={SECTIONS}
      testID="about-data-screen"
    />
  );
}
