import { View } from 'react-native';
import Svg, { Circle, Ellipse, Path } from 'react-native-svg';

import { brandColourTag, type ColourTag, mascotColors } from '@/lib/theme/colourTags';

export function Mascot({
  size,
  colourTag = brandColourTag,
}: {
  size: number;
  colourTag?: ColourTag;
}) {
  const { tag, coat, ears } = colourTag;
  const { blaze, features, highlight, tongue, pendant } = mascotColors;
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 200 200">
        <Path d="M56 200c2-34 18-52 44-52s42 18 44 52z" fill={coat} />
        <Path d="M84 200c0-20 6-32 16-32s16 12 16 32z" fill={blaze} />
        <Path d="M66 156c20 14 48 14 68 0l4 12c-22 15-54 15-76 0z" fill={tag} />
        <Circle cx={100} cy={183} r={8} fill={pendant} />
        <Path
          d="M100 34c32 0 50 22 52 56 2 40-18 66-52 66s-54-26-52-66c2-34 20-56 52-56z"
          fill={coat}
        />
        <Path d="M70 40C48 34 24 58 20 96c-2 18 8 28 20 22 14-8 18-44 30-78z" fill={ears} />
        <Path d="M130 40c22-6 46 18 50 56 2 18-8 28-20 22-14-8-18-44-30-78z" fill={ears} />
        <Path
          d="M100 44c6 0 6 26 10 44 14 8 24 20 24 36 0 20-16 32-34 32s-34-12-34-32c0-16 10-28 24-36 4-18 4-44 10-44z"
          fill={blaze}
        />
        <Circle cx={76} cy={86} r={7} fill={features} />
        <Circle cx={124} cy={86} r={7} fill={features} />
        <Circle cx={78.5} cy={83.5} r={2.3} fill={highlight} />
        <Circle cx={126.5} cy={83.5} r={2.3} fill={highlight} />
        <Path d="M90 131c3 1 7 0 10-4 3 4 7 5 10 4v8c0 14-20 14-20 0z" fill={tongue} />
        <Path
          d="M100 116v8c0 10-18 11-21 1M100 124c0 10 18 11 21 1"
          fill="none"
          stroke={features}
          strokeWidth={3.2}
          strokeLinecap="round"
        />
        <Path d="M100 102c9 0 14 2 14 7 0 6-9 11-14 11s-14-5-14-11c0-5 5-7 14-7z" fill={features} />
        <Ellipse cx={95} cy={106.5} rx={4} ry={1.7} fill={highlight} opacity={0.45} />
      </Svg>
    </View>
  );
}
