import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconButton } from '../../ui/IconButton';
import { LiveText } from '../../ui/LiveText';
import { Row } from '../../ui/Row';
import { maxScale } from './geometry';
import type { Reading } from './use-reading';

export function PageControls({ reading }: { reading: Reading }) {
  const { t } = useTranslation();
  const { index, lastIndex, turnTo, zoom, zoomTo, asList } = reading;
  return (
    <Row gap="xs">
      <IconButton
        glyph={ChevronLeft}
        fill="actionTint"
        label={t('flyers.previous')}
        disabled={index === 0}
        onPress={() => turnTo(index - 1)}
      />
      {!asList && (
        <IconButton
          glyph={ZoomOut}
          label={t('flyers.zoomOut')}
          disabled={zoom.scale <= 1}
          onPress={() => zoomTo({ scale: Math.max(1, zoom.scale / 2) })}
        />
      )}
      <LiveText variant="label" maxFontSizeMultiplier={1.4} style={styles.page}>
        {t('flyers.page', { page: index + 1, pages: lastIndex + 1 })}
      </LiveText>
      {!asList && (
        <IconButton
          glyph={ZoomIn}
          label={t('flyers.zoomIn')}
          disabled={zoom.scale >= maxScale}
          onPress={() => zoomTo({ scale: Math.min(maxScale, zoom.scale * 2) })}
        />
      )}
      <IconButton
        glyph={ChevronRight}
        fill="actionTint"
        label={t('flyers.next')}
        disabled={index >= lastIndex}
        onPress={() => turnTo(index + 1)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ page: { flex: 1, textAlign: 'center' } });
