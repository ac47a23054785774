import { useState } from 'react';
import { View } from 'react-native';
import { useMessages } from '../../i18n/language-context';
import type { useBarcodeCamera } from '../../queries/device/barcode-camera';
import { useServices } from '../../queries/device/services-context';
import { Speech } from '../../ui/characters/speech';
import { Button } from '../../ui/controls/button';
import { IconButton } from '../../ui/controls/icon-button';
import { Subtext } from '../../ui/text/text';
import { makeStyles } from '../../ui/theme/theme-context';
import { CENTERED, radius, space } from '../../ui/theme/tokens';

interface CameraPanelProps {
  camera: ReturnType<typeof useBarcodeCamera>;
  onRead: (digits: string) => void;
}

/** The camera's picture with a frame to aim by, or why there is none. */
export function CameraPanel({
  camera: { status, Viewfinder, onFailure },
  onRead,
}: CameraPanelProps) {
  const t = useMessages();
  const { openSettings } = useServices();
  const styles = useStyles();
  const [isTorchOn, setIsTorchOn] = useState(false);

  if (status === 'absent') return <Speech mood="calm" text={t.barcode.noCamera} />;
  if (status === 'denied') {
    return (
      <>
        <Speech mood="calm" text={t.barcode.denied} />
        <Button emphasis="soft" label={t.common.openSettings} onPress={openSettings} />
      </>
    );
  }

  return (
    <>
      <View style={styles.picture}>
        {Viewfinder && <Viewfinder isTorchOn={isTorchOn} onRead={onRead} onFailure={onFailure} />}
        <View testID="aiming-frame" style={styles.frame} />
        <View style={styles.torch}>
          <IconButton
            icon="torch"
            size={44}
            emphasis={isTorchOn ? 'primary' : 'neutral'}
            label={isTorchOn ? t.barcode.torchOff : t.barcode.torchOn}
            onPress={() => setIsTorchOn(!isTorchOn)}
          />
        </View>
      </View>
      <Subtext centered>{t.barcode.aim}</Subtext>
    </>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  picture: {
    ...CENTERED,
    aspectRatio: 1.2,
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: colors.scrim,
  },
  // To fill a larger frame, users would hold the code nearer than some lenses can focus.
  frame: {
    width: '44%',
    height: '32%',
    borderWidth: 3,
    borderColor: colors.accent,
    borderRadius: radius.field,
  },
  torch: { position: 'absolute', right: space.md, bottom: space.md },
}));
