import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { DoubleTapGuard } from '../../../../components/DoubleTapGuard';
import { KeyboardFooter } from '../../../../components/screen/KeyboardFooter';
import { RADIUS, SPACING } from '../../../../constants/spacing';
import { CAMERA_ASPECT_RATIO, PhotoFrame } from '../photos/PhotoFrame';

/** Gives the live image and the captured photo the same frame, above their `controls`. */
export function CameraLayout({ controls, children }: { controls: ReactNode; children: ReactNode }) {
  return (
    <>
      <View style={styles.stage}>
        <PhotoFrame style={styles.frame}>{children}</PhotoFrame>
      </View>
      <KeyboardFooter>
        <View style={styles.controls}>
          {controls}
          <DoubleTapGuard />
        </View>
      </KeyboardFooter>
    </>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: SPACING.sm },
  frame: {
    width: '100%',
    maxHeight: '100%',
    aspectRatio: CAMERA_ASPECT_RATIO,
    borderRadius: RADIUS.sheet,
  },
  controls: { minHeight: 128, justifyContent: 'center', gap: SPACING.lg },
});
