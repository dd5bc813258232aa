import { channelColors, channelGlyphPaths } from '@inbox/design-tokens';
import type { ChannelType } from '@inbox/domain';
import Globe from 'lucide-react-native/icons/globe';
import Webhook from 'lucide-react-native/icons/webhook';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../theme/theme';
import { Circle } from './circle';
import { LabeledGraphic } from './labeled-graphic';

const GLYPH_SIZE_RATIO = 0.6;
const SQUARE_RADIUS_RATIO = 0.3;

interface ChannelGlyphProps {
  type: ChannelType;
  size: number;
  color: string;
}

function ChannelGlyph({ type, size, color }: ChannelGlyphProps): ReactNode {
  if (type === 'webchat') {
    return <Globe size={size} color={color} />;
  }
  if (type === 'other') {
    return <Webhook size={size} color={color} />;
  }
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24">
      <Path d={channelGlyphPaths[type]} fill={color} />
    </Svg>
  );
}

interface ChannelIconProps {
  type: ChannelType;
  size?: number;
  /** `glyph` has no background and is drawn in the channel's color. */
  shape?: 'circle' | 'square' | 'glyph';
}

export function ChannelIcon({ type, size = 36, shape = 'circle' }: ChannelIconProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();

  if (shape === 'glyph') {
    return (
      <ChannelGlyph type={type} size={size} color={type === 'webchat' ? colors.accentText : channelColors[type]} />
    );
  }
  return (
    <LabeledGraphic label={t(`channelTypes.${type}`)}>
      <Circle
        size={size}
        backgroundColor={channelColors[type]}
        style={shape === 'square' && { borderRadius: size * SQUARE_RADIUS_RATIO }}
      >
        <ChannelGlyph type={type} size={Math.round(size * GLYPH_SIZE_RATIO)} color={colors.onAccent} />
      </Circle>
    </LabeledGraphic>
  );
}
