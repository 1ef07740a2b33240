import { useImperativeHandle, type ReactNode, type Ref } from 'react';

export { ScrollView as BottomSheetScrollView, View as BottomSheetBackdrop } from 'react-native';

interface BottomSheetProps {
  children: ReactNode;
  onClose: () => void;
  ref: Ref<{ close: () => void }>;
}

export default function BottomSheet({ children, onClose, ref }: BottomSheetProps) {
  useImperativeHandle(ref, () => ({ close: onClose }));
  return children;
}

export function useBottomSheetInternal() {
  return { animatedKeyboardState: { get: () => ({}), set: () => undefined } };
}
