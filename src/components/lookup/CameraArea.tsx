import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import type { RecordKind } from '@/domain/record';
import { useServices } from '@/stores/hooks';
import { radius, SCREEN_MARGIN, space } from '@/theme/layout';

import { IllustratedMessage } from './IllustratedMessage';
import { ScannerHeader } from './ScannerHeader';
import { useCameraPermission } from './useCameraPermission';
import { Viewfinder } from './Viewfinder';

const MAX_HINT_SCALE = 1.5;

const CAMERA_PROBLEMS = {
  undetermined: { icon: 'barcode', actionKey: 'scanner.continue' },
  denied: { icon: 'cameraOff', actionKey: 'scanner.openSettings' },
  failed: { icon: 'cameraOff', actionKey: 'common.tryAgain' },
} as const;

interface CameraAreaProps {
  kind: RecordKind;
  /** The camera is released while another screen covers this one. */
  isActive: boolean;
  onScan: (barcode: string) => void;
  /** The way to go on without the camera. */
  children: ReactNode;
}

/** The camera with its frame, or the reason why there is no picture. */
export function CameraArea({ kind, isActive, onScan, children }: CameraAreaProps): ReactElement {
  const { t } = useTranslation();
  const { BarcodeScanner, cameraAccess } = useServices();
  const { permission, requestPermission } = useCameraPermission();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);

  const status = hasFailed ? 'failed' : permission;

  if (status !== null && status !== 'granted') {
    const { icon, actionKey } = CAMERA_PROBLEMS[status];
    const actions = {
      undetermined: requestPermission,
      denied: () => void cameraAccess.openSettings(),
      failed: () => setHasFailed(false),
    };
    return (
      <View style={styles.area}>
        <ScannerHeader kind={kind} />
        <View style={styles.problem}>
          <IllustratedMessage
            icon={icon}
            title={t(`scanner.camera.${status}.title`)}
            message={t(`scanner.camera.${status}.body`)}
          >
            <View style={styles.actions}>
              <Button label={t(actionKey)} onPress={actions[status]} />
              {children}
            </View>
          </IllustratedMessage>
        </View>
      </View>
    );
  }

  const header = (
    <ScannerHeader kind={kind}>
      <IconButton
        icon={isTorchOn ? 'torchOn' : 'torchOff'}
        label={t('scanner.torch')}
        variant={isTorchOn ? 'primary' : 'surface'}
        isChecked={isTorchOn}
        onPress={() => setIsTorchOn(!isTorchOn)}
      />
    </ScannerHeader>
  );
  return (
    <View style={styles.area}>
      {status === 'granted' && isActive && (
        <BarcodeScanner isTorchOn={isTorchOn} onScan={onScan} onError={() => setHasFailed(true)} />
      )}
      <Viewfinder header={header}>
        <AppText variant="secondary" isCentered maxFontSizeMultiplier={MAX_HINT_SCALE}>
          {t('scanner.hint')}
        </AppText>
        {children}
      </Viewfinder>
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flexGrow: 1 },
  problem: {
    flexGrow: 1,
    paddingHorizontal: SCREEN_MARGIN,
    paddingBottom: radius.sheet + space.xl,
  },
  actions: { gap: space.sm },
});
