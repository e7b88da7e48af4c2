import { clsx } from 'clsx';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { FadingImage } from '@/components/ui/FadingImage';
import { Text } from '@/components/ui/Text';
import type { Publisher } from '@/domain/sources';
import { useOptionalImage } from '@/hooks/useOptionalImage';
import { SOLID_COLORS } from '@/theme/palette';

const MONOGRAM_COLORS = Object.values(SOLID_COLORS);
const RADIUS_RATIO = 0.28;
const FONT_SIZE_RATIO = 0.55;

export type PublisherIdentity = Pick<Publisher, 'id' | 'name' | 'logoUrl'>;

interface PublisherLogoProps {
  publisher: PublisherIdentity;
  size: number;
}

function getMonogramColor(publisherId: string): string | undefined {
  const checksum = [...publisherId].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return MONOGRAM_COLORS[checksum % MONOGRAM_COLORS.length];
}

/** Skips leading punctuation, such as the quotation mark of «Вечір». */
function getInitial(name: string): string {
  return /[\p{L}\p{N}]/u.exec(name)?.[0].toUpperCase() ?? '';
}

/** Decorative. A monogram replaces a logo that is missing, fails to load or is switched off. */
export function PublisherLogo({ publisher, size }: PublisherLogoProps): ReactElement {
  const image = useOptionalImage(publisher.logoUrl);
  const [loadedUrl, setLoadedUrl] = useState<string | null>(null);
  const shape = { width: size, height: size, borderRadius: size * RADIUS_RATIO };

  if (image) {
    // Outlets draw their logos for white pages, often on a transparent background. Until a logo
    // has loaded, the white would show as a blank square in a dark theme.
    const background = loadedUrl === image.url ? 'bg-white' : 'bg-surface-muted';
    return (
      <View aria-hidden className={clsx('overflow-hidden', background)} style={shape}>
        <FadingImage
          image={image}
          contentFit="contain"
          isRepeated
          onLoad={() => setLoadedUrl(image.url)}
        />
      </View>
    );
  }
  return (
    <View
      aria-hidden
      className="items-center justify-center"
      style={[shape, { backgroundColor: getMonogramColor(publisher.id) }]}
    >
      <Text
        weight="extrabold"
        tone="white"
        allowFontScaling={false}
        style={{ fontSize: size * FONT_SIZE_RATIO, lineHeight: size }}
      >
        {getInitial(publisher.name)}
      </Text>
    </View>
  );
}
