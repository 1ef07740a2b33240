import type { ImageCapture } from '@catkin/mobile/src/platform/image-capture';

/** Resolves to a data URI. */
export function createBrowserImageCapture(): ImageCapture {
  return {
    async capturePng(viewRef, size) {
      const element: unknown = viewRef.current;
      if (!(element instanceof HTMLElement)) throw new Error('viewRef has no mounted element');

      const { default: html2canvas } = await import('html2canvas-pro');
      const canvas = await html2canvas(element, {
        scale: size.width / element.offsetWidth,
        logging: false,
        // Takes the copy out of its transformed ancestors, which would distort the image.
        onclone: (clonedDocument, clonedElement) =>
          clonedDocument.body.replaceChildren(clonedElement),
      });
      return canvas.toDataURL('image/png');
    },
  };
}
