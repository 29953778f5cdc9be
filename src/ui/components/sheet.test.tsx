import { BottomSheetModal } from '@gorhom/bottom-sheet';
import { render, screen } from '@testing-library/react-native';
import { Sheet } from './sheet';

function createSheet(onClose: () => void) {
  return (
    <Sheet title="New list" onClose={onClose}>
      {null}
    </Sheet>
  );
}

/** The callback that the library keeps for the end of its closing animation. */
function getDismissCallback() {
  return screen.UNSAFE_getByType(BottomSheetModal).props.onDismiss;
}

it('calls the latest onClose when it changed during the closing animation', () => {
  const previousOnClose = jest.fn();
  const latestOnClose = jest.fn();
  render(createSheet(previousOnClose));
  const onDismiss = getDismissCallback();

  screen.rerender(createSheet(latestOnClose));
  onDismiss();

  expect(latestOnClose).toHaveBeenCalledTimes(1);
  expect(previousOnClose).not.toHaveBeenCalled();
});

it('does not call onClose for the closing animation that follows an unmount', () => {
  const onClose = jest.fn();
  render(createSheet(onClose));
  const onDismiss = getDismissCallback();

  screen.unmount();
  onDismiss();

  expect(onClose).not.toHaveBeenCalled();
});
