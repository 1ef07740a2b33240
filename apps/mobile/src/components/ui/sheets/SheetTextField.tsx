import { useBottomSheetInternal } from '@gorhom/bottom-sheet';

import { TextField, type TextFieldProps } from '../controls/TextField';

/** A `TextField` that tells its sheet when it has focus, so that the sheet clears the keyboard. */
export function SheetTextField({ onFocus, onBlur, ...props }: TextFieldProps) {
  const { animatedKeyboardState } = useBottomSheetInternal();
  return (
    <TextField
      {...props}
      onFocus={(event) => {
        const { target } = event.nativeEvent;
        animatedKeyboardState.set((state) => ({ ...state, target }));
        onFocus?.(event);
      }}
      onBlur={(event) => {
        const { target } = event.nativeEvent;
        // When focus moves between two fields, the next one's focus event can arrive first.
        if (animatedKeyboardState.get().target === target) {
          animatedKeyboardState.set((state) => ({ ...state, target: undefined }));
        }
        onBlur?.(event);
      }}
    />
  );
}
