import { render } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';
import { LiveRegion } from '../LiveRegion';

it('announces each new spokenText on iOS, and leaves Android to aria-live', () => {
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibilityWithOptions');
  const { rerender } = render(<LiveRegion spokenText="3 expenses" />);

  rerender(<LiveRegion spokenText="3 expenses" />);
  rerender(<LiveRegion spokenText="1 expense" />);

  expect(announce.mock.calls.map(([text]) => text)).toEqual(
    Platform.select({ ios: ['3 expenses', '1 expense'], android: [] }),
  );
});
