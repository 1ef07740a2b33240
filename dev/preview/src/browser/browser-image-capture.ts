import type { ImageCapture } from '@catkin/mobile/src/platform/image-capture';

function prepareClone(clonedDocument: Document, clonedElement: HTMLElement): void {
  // The element's transformed ancestors would distort the image.
  clonedDocument.body.replaceChildren(clonedElement);

  // html2canvas draws a CSS background at 1x, so show the transparent <img> that follows it instead.
  for (const image of clonedElement.querySelectorAll('img')) {
    image.previousElementSibling?.remove();
    image.style.opacity = '1';
  }
}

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
        onclone: prepareClone,
      });
      return canvas.toDataURL('image/png');
    },
  };
}
