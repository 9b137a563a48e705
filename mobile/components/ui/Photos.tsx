import type { ReactElement } from 'react';
import { Image, Pressable, View, type ImageURISource } from 'react-native';
import { radius, size, space } from '@/constants/theme';
import { makeStyles } from '@/lib/hooks/ui/useTheme';
import { Icon, type IconName } from './Icon';
import { Sheet } from './Sheet';
import { Loading } from './States';
import { Text } from './Text';
import { usePress, type PressHandler } from './usePress';

interface PhotoTileProps {
  /** `null` while the picture is not on this device. */
  source: ImageURISource | null;
  label: string;
  /** A word across the foot, such as "Awaited". */
  status?: string;
  placeholderIcon?: IconName;
  onPress?: () => void;
  onRemove?: PressHandler;
}

export function PhotoTile({
  source,
  label,
  status,
  placeholderIcon = 'image',
  onPress,
  onRemove,
}: PhotoTileProps): ReactElement {
  const styles = useStyles();
  const remove = usePress(onRemove);
  return (
    <View>
      <Pressable
        role={onPress ? 'button' : 'img'}
        aria-label={status ? `${label}, ${status}` : label}
        onPress={onPress}
        style={({ pressed }) => [styles.tile, pressed && styles.dimmed]}
      >
        {source ? (
          <Image source={source} resizeMethod="resize" style={styles.picture} />
        ) : (
          <Icon name={placeholderIcon} tone="muted" />
        )}
        {status ? (
          <Text
            variant="tab"
            tone="onInk"
            align="center"
            numberOfLines={1}
            maxFontSizeMultiplier={1.2}
            style={styles.status}
          >
            {status}
          </Text>
        ) : null}
      </Pressable>
      {onRemove && (
        <Pressable
          role="button"
          aria-label={`Remove ${label}`}
          onPress={remove.press}
          style={({ pressed }) => [styles.corner, pressed && styles.dimmed]}
        >
          <View style={styles.cross}>
            <Icon name="close" size={14} tone="onInk" />
          </View>
        </Pressable>
      )}
    </View>
  );
}

interface AddPhotoTileProps {
  count: number;
  max: number;
  onPress: PressHandler;
  disabled?: boolean;
}

export function AddPhotoTile({ count, max, onPress, disabled }: AddPhotoTileProps): ReactElement {
  const styles = useStyles();
  const { press } = usePress(onPress);
  const off = disabled || count >= max;
  return (
    <Pressable
      role="button"
      aria-label="Add photo"
      accessibilityHint={`${count} of ${max} taken`}
      disabled={off}
      onPress={press}
      style={({ pressed }) => [styles.tile, styles.add, (pressed || off) && styles.dimmed]}
    >
      <Icon name={disabled ? 'no-photography' : 'add-a-photo'} size={24} />
      <Text variant="caption" maxFontSizeMultiplier={1.4}>{`${count}/${max}`}</Text>
    </Pressable>
  );
}

interface PhotoViewerProps {
  visible: boolean;
  source: ImageURISource | null;
  title?: string;
  subtitle?: string;
  onClose: () => void;
}

export function PhotoViewer({ source, title = 'Photo', ...sheet }: PhotoViewerProps): ReactElement {
  const styles = useStyles();
  return (
    <Sheet {...sheet} title={title} scroll={false} wide>
      {source ? (
        <Image
          accessible
          aria-label={title}
          source={source}
          resizeMode="contain"
          style={styles.picture}
        />
      ) : (
        <Loading />
      )}
    </Sheet>
  );
}

const useStyles = makeStyles((colors) => ({
  tile: {
    width: size.photo,
    height: size.photo,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.input,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  add: { borderWidth: 1.5, borderStyle: 'dashed', borderColor: colors.muted },
  picture: { width: '100%', height: '100%' },
  status: { position: 'absolute', left: 0, right: 0, bottom: 0, backgroundColor: colors.ink },
  // Reaches outwards, so that a tap on the middle of the tile still opens the photo.
  corner: {
    position: 'absolute',
    top: -space.md,
    right: -space.md,
    width: size.target,
    height: size.target,
    alignItems: 'center',
    justifyContent: 'center',
  },
  cross: {
    padding: 3,
    borderWidth: 2,
    borderColor: colors.background,
    borderRadius: radius.pill,
    backgroundColor: colors.ink,
  },
  dimmed: { opacity: 0.5 },
}));
