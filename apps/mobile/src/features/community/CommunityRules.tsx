import { COMMUNITY_RULES, type CommunityRule } from '@steadykin/domain/moderation';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppDispatch } from '../../sync/store-types';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import type { IconName } from '../../ui/Icon';
import { ListRow, RowGroup } from '../../ui/ListRow';
import { Screen } from '../../ui/Screen';
import { rulesAccepted } from './drafts-slice';

const RULE_ICONS: Record<CommunityRule, IconName> = {
  exam_content: 'school-outline',
  false_cure: 'flask-off-outline',
  identifies_child: 'shield-account-outline',
  harassment: 'hand-heart-outline',
  spam: 'bullhorn-outline',
};

export function CommunityRules(): ReactElement {
  const { t } = useTranslation('community');
  return (
    <>
      <AppText>{t('rules.introduction')}</AppText>
      <RowGroup>
        {COMMUNITY_RULES.map(rule => (
          <ListRow
            key={rule}
            icon={RULE_ICONS[rule]}
            title={t(`rules.${rule}.title`)}
            description={t(`rules.${rule}.text`)}
          />
        ))}
      </RowGroup>
    </>
  );
}

export function AcceptRulesButton({ onAccepted }: { onAccepted?(): void }): ReactElement {
  const { t } = useTranslation('community');
  const dispatch = useAppDispatch();
  return (
    <Button
      label={t('rules.accept')}
      onPress={() => {
        dispatch(rulesAccepted());
        onAccepted?.();
      }}
    />
  );
}

export function CommunityRulesScreen(): ReactElement {
  const { t } = useTranslation('community');
  return (
    <Screen title={t('rules.title')}>
      <CommunityRules />
    </Screen>
  );
}
