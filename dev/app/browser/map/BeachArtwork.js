import { G, Path } from 'react-native-svg';

// Path coordinates are points from the centre of the view, where the meeting point lies on the shoreline.
const SEA_PATH = 'M40-900L30-260C60-170 30-90 2-46C-20-16-2-2 12 16S18 50 4 80S-10 190 40 260L60 900H2000V-900Z';
const ROADS_PATH = 'M-2000 170L-8 2M-420-800L-126-46-90 46-60 260-40 900M-2000-90L-166-148 14-168M-76 146-24 140';

export function BeachArtwork({ width, height, colors }) {
  return (
    <G transform={`translate(${width / 2} ${height / 2})`}>
      <Path d={ROADS_PATH} fill="none" stroke={colors.road} strokeWidth={5} strokeLinecap="round" />
      <Path d={SEA_PATH} fill={colors.water} />
    </G>
  );
}
