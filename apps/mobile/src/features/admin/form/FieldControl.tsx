import type { RecordValues } from '@steadykin/domain/admin';
import type { ComponentType, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../ui/AppText';
import { Button, IconButton } from '../../../ui/Button';
import { Card } from '../../../ui/Card';
import { Column, Row, Section } from '../../../ui/layout';
import { ChoiceRow, RowGroup } from '../../../ui/ListRow';
import { SPACING } from '../../../ui/tokens';
import {
  BooleanControl,
  DateControl,
  FieldFrame,
  InstantControl,
  LinesControl,
  NumberControl,
  SelectControl,
  TextControl,
} from './basic-controls';
import { getFieldLabel, type ControlProps } from './field-text';
import { createBlankValue, createBlankValues, type Field } from './fields';
import { CaptionsControl, ImageControl, VideoControl } from './media-controls';
import {
  AnswerOptionsControl,
  CountryControl,
  GuideControl,
  LocationControl,
  PriceControl,
  RolesControl,
  ScheduleTemplateControl,
} from './record-controls';
import { translateRuntimeKey } from '../runtime-keys';

type Control = ComponentType<ControlProps<never>>;

function GroupControl({
  field,
  path,
  label,
  value,
  onChange,
}: ControlProps<RecordValues>): ReactElement {
  const { t } = useTranslation('admin');
  const fields = field.kind === 'group' ? field.fields : [];
  const values = value ?? createBlankValues(fields);
  return (
    <Column>
      {field.absence && (
        <RowGroup>
          <ChoiceRow
            role="switch"
            title={label}
            isChecked={Boolean(value)}
            onChange={isPresent => onChange(isPresent ? values : null)}
          />
        </RowGroup>
      )}
      {(value || !field.absence) &&
        fields.map(child => (
          <FieldControl
            key={child.name}
            field={child}
            path={`${path}.${child.name}`}
            label={getFieldLabel(t, child.name)}
            value={values[child.name]}
            onChange={childValue => onChange({ ...values, [child.name]: childValue })}
          />
        ))}
    </Column>
  );
}

function ListControl({ onChange, ...control }: ControlProps<unknown[]>): ReactElement | null {
  const { t } = useTranslation('admin');
  const { field, path, label } = control;
  if (field.kind !== 'list') return null;
  const items = control.value ?? [];
  const removeItem = (index: number): unknown[] =>
    items.filter((_item, otherIndex) => otherIndex !== index);

  function moveItem(index: number, targetIndex: number): void {
    const reordered = removeItem(index);
    reordered.splice(targetIndex, 0, items[index]);
    onChange(reordered);
  }

  return (
    <Section title={label}>
      <FieldFrame control={control}>
        <Column gap="sm">
          {items.map((item, index) => {
            const name = translateRuntimeKey(t, `items.${field.name}`, { number: index + 1 });
            const itemControl = (
              <FieldControl
                field={field.item}
                path={`${path}.${index}`}
                label={name}
                value={item}
                onChange={changed =>
                  onChange(
                    items.map((other, otherIndex) => (otherIndex === index ? changed : other))
                  )
                }
              />
            );
            const removeButton = (
              <IconButton
                icon="trash-can-outline"
                label={t('form.remove', { name })}
                isDisabled={items.length <= field.minCount}
                onPress={() => onChange(removeItem(index))}
              />
            );
            return field.item.kind === 'group' ? (
              <Card key={index} style={{ paddingTop: SPACING.xs, gap: 0 }}>
                <Row gap="none" style={{ marginEnd: -SPACING.md }}>
                  <AppText variant="bodyStrong" color="primary" style={{ flex: 1 }}>
                    {name}
                  </AppText>
                  <IconButton
                    icon="arrow-up"
                    label={t('form.moveUp', { name })}
                    isDisabled={index === 0}
                    onPress={() => moveItem(index, index - 1)}
                  />
                  <IconButton
                    icon="arrow-down"
                    label={t('form.moveDown', { name })}
                    isDisabled={index === items.length - 1}
                    onPress={() => moveItem(index, index + 1)}
                  />
                  {removeButton}
                </Row>
                {itemControl}
              </Card>
            ) : (
              <Row key={index} align="flex-end">
                <Column grows>{itemControl}</Column>
                {removeButton}
              </Row>
            );
          })}
          {items.length < field.maxCount && (
            <Button
              variant="outlined"
              icon="plus"
              label={t('form.add')}
              accessibleName={`${t('form.add')}, ${label}`}
              onPress={() => onChange([...items, createBlankValue(field.item)])}
            />
          )}
        </Column>
      </FieldFrame>
    </Section>
  );
}

const CONTROLS_BY_NAME: Record<string, Control> = {
  videoKey: VideoControl,
  posterKey: ImageControl,
  imageKey: ImageControl,
  captions: CaptionsControl,
  priceMinor: PriceControl,
  country: CountryControl,
  guideSlug: GuideControl,
  scheduleTemplateId: ScheduleTemplateControl,
  roles: RolesControl,
  lat: LocationControl,
  options: AnswerOptionsControl,
  examples: LinesControl,
  keywords: LinesControl,
};

/** `SchemaFields` unwraps a localized field before it reaches a control. */
const CONTROLS_BY_KIND: Partial<Record<Field['kind'], Control>> = {
  text: TextControl,
  multiline: TextControl,
  url: TextControl,
  number: NumberControl,
  boolean: BooleanControl,
  select: SelectControl,
  date: DateControl,
  instant: InstantControl,
  list: ListControl,
  group: GroupControl,
};

export function FieldControl(props: ControlProps): ReactElement {
  const { name, kind } = props.field;
  const Component = (CONTROLS_BY_NAME[name] ??
    CONTROLS_BY_KIND[kind]) as ComponentType<ControlProps>;
  return <Component {...props} />;
}
