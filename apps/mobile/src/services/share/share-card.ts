import type { LocalDate } from '@catkin/core/dates';

import type { ViewRef } from '../../platform/image-capture';
import type { AppContext } from '../app-context';

const IMAGE_SIZE = { width: 1080, height: 1350 };

/** Opens the share sheet with an image of the mounted card. Rejects when either step fails. */
export async function shareCard(
  app: AppContext,
  cardRef: ViewRef,
  localDate: LocalDate,
): Promise<void> {
  const uri = await app.imageCapture.capturePng(cardRef, IMAGE_SIZE);
  await app.files.shareFile({ uri, name: `catkin-${localDate}.png`, mimeType: 'image/png' });
}
