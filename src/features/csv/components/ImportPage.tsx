import type { ReactNode } from 'react';
import { DoubleTapGuard } from '../../../components/DoubleTapGuard';
import { Screen } from '../../../components/screen/Screen';
import { ScreenScrollView } from '../../../components/screen/ScreenScrollView';
import { StackHeader } from '../../../components/screen/StackHeader';

/** The layout that every step of the import shares. */
export function ImportPage({ footer, children }: { footer?: ReactNode; children: ReactNode }) {
  return (
    <>
      <Screen header={<StackHeader title="Import expenses" />} footer={footer}>
        <ScreenScrollView>{children}</ScreenScrollView>
      </Screen>
      <DoubleTapGuard />
    </>
  );
}
