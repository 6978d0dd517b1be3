import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { AppText, getTextDirection } from '../../ui/AppText';
import { Avatar } from '../../ui/Avatar';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { Column, Row } from '../../ui/layout';
import { ListRow, RowGroup } from '../../ui/ListRow';
import { Notice } from '../../ui/Notice';
import { RADIUS, SPACING } from '../../ui/tokens';
import { useOpenUrl } from '../../ui/use-open-url';
import type { SheetContent } from './sheet-content';

// With less room than this, the name wraps below the photo.
const MIN_SUMMARY_WIDTH = 150;
// Keeps the groups of a phone number in order within right-to-left text.
const LEFT_TO_RIGHT_MARK = '\u200E';

export function SheetView({ content }: { content: SheetContent }): ReactElement {
  const { t } = useTranslation('safety-sheet');
  const openUrl = useOpenUrl();
  const { fontScale } = useWindowDimensions();
  const { name, summaryLines, photoDataUri, contacts, sections } = content;
  return (
    <>
      <Card>
        <Row gap="lg" wraps>
          {photoDataUri ? (
            <Image
              source={{ uri: photoDataUri }}
              accessible
              accessibilityLabel={t('photoOf', { name })}
              contentFit="contain"
              cachePolicy="memory"
              style={styles.photo}
            />
          ) : (
            <Avatar name={name} size={72} />
          )}
          <Column gap="xs" style={{ flexGrow: 1, flexBasis: MIN_SUMMARY_WIDTH * fontScale }}>
            <AppText variant="title">{name}</AppText>
            {summaryLines.map(line => (
              <AppText key={line} color="muted" direction={getTextDirection(line)}>
                {line}
              </AppText>
            ))}
          </Column>
        </Row>
        <AppText variant="bodyStrong">{t('approach')}</AppText>
      </Card>
      {contacts.length > 0 && (
        <RowGroup>
          {contacts.map((contact, index) => (
            <ListRow
              key={index}
              icon="phone"
              title={t('call', { name: contact.name })}
              description={LEFT_TO_RIGHT_MARK + contact.phone}
              onPress={() => openUrl(`tel:${contact.phone.replace(/[^\d+]/g, '')}`)}
            />
          ))}
        </RowGroup>
      )}
      {sections.length > 0 && (
        <RowGroup>
          {sections.map(({ id, icon, title, text }) => (
            <Row key={id} gap="md" align="flex-start" style={styles.section}>
              <Icon name={icon} color="primary" />
              <Column gap="none" grows>
                <AppText variant="label" color="primary" role="heading">
                  {title}
                </AppText>
                <AppText direction={getTextDirection(text)}>{text}</AppText>
              </Column>
            </Row>
          ))}
        </RowGroup>
      )}
      <Notice tone="pending" icon="waves" text={t('searchAdvice')} />
    </>
  );
}

const styles = StyleSheet.create({
  photo: { width: 132, height: 160, borderRadius: RADIUS.small },
  section: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
