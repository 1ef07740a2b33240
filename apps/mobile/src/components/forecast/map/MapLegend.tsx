import type { MapLayer } from '@catkin/core/forecast';
import { MAX_UPI } from '@catkin/core/pollen';

import { formatUpi } from '../../../format/labels';
import { useColors } from '../../../hooks/use-theme';
import { AppText } from '../../ui/AppText';
import { Column } from '../../ui/Column';
import { ColorScale } from '../../ui/meters/ColorScale';
import { Row } from '../../ui/Row';
import { getMapColor } from './map-colors';
import { MapKey } from './MapKey';

interface MapLegendProps {
  kind: MapLayer['kind'];
  /** Whether any state has no value. */
  hasMissing: boolean;
}

/** Hidden from screen readers, which get the map's summary and the list instead. */
export function MapLegend({ kind, hasMissing }: MapLegendProps) {
  const colors = useColors();
  const missingKey = hasMissing && <MapKey value={null} kind={kind} />;
  if (kind === 'typical') {
    return (
      <Row aria-hidden gap="md" canWrap>
        <MapKey value="inSeason" kind={kind} />
        <MapKey value="outOfSeason" kind={kind} />
        {missingKey}
      </Row>
    );
  }

  const scale = Array.from({ length: MAX_UPI + 1 }, (_, upi) => getMapColor(upi, kind, colors));
  return (
    <Column aria-hidden gap="xs">
      <ColorScale colors={scale} />
      <Row isSpread canWrap>
        <AppText variant="caption">{formatUpi(0)}</AppText>
        <AppText variant="caption">{formatUpi(MAX_UPI)}</AppText>
      </Row>
      {missingKey}
    </Column>
  );
}
