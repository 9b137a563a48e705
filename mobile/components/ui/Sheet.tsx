import type { ReactElement } from 'react';
import { Modal } from 'react-native';
import { DialogHost } from './DialogHost';
import { IconButton } from './IconButton';
import { Page, type PageProps } from './Page';
import { TapShield } from './TapShield';

interface SheetProps extends PageProps {
  visible: boolean;
  title: string;
  onClose: () => void;
}

/** A full-screen modal. It covers the app's own dialogs, so it hosts them itself. */
export function Sheet({ visible, onClose, ...page }: SheetProps): ReactElement | null {
  if (!visible) return null;
  return (
    <Modal
      aria-label={page.title}
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <Page
        {...page}
        leading={<IconButton icon="close" label="Close" onPress={onClose} />}
        banner={null}
        aboveTabBar={false}
      />
      <DialogHost />
      <TapShield />
    </Modal>
  );
}
