import Check from 'lucide-react-native/icons/check';
import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon, Touchable, Typography } from '@/components/atoms';
import { CardList, ListRow, SearchField, Sheet } from '@/components/molecules';
import { createSearch } from '@/domain/search';

export type Option<Value extends string> = { hint?: string; label: string; value: Value };

type Props<Value extends string> = {
  /** Shown below the options, for example a button that adds one. */
  footer?: ReactNode;
  multiple?: boolean;
  onClose: () => void;
  onSelect: (value: Value) => void;
  options: Option<Value>[];
  selectedValues: Value[];
  title: string;
};

const SEARCH_THRESHOLD = 8;
const MAX_VISIBLE_OPTIONS = 50;

function OptionList<Value extends string>({
  multiple,
  onSelect,
  options,
  selectedValues,
}: Props<Value>): ReactNode {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const searchOptions = useMemo(
    () => createSearch(options, ({ hint = '', label }) => `${label} ${hint}`),
    [options],
  );
  const matches = searchOptions(query);

  return (
    <>
      {options.length > SEARCH_THRESHOLD && (
        <SearchField onChange={setQuery} placeholder={t('common.search')} value={query} />
      )}
      {matches.length === 0 ? (
        <Typography centered color="muted">
          {t('common.noMatches')}
        </Typography>
      ) : (
        <CardList>
          {matches.slice(0, MAX_VISIBLE_OPTIONS).map(({ hint, label, value }) => (
            <Touchable
              aria-checked={selectedValues.includes(value)}
              key={value}
              onPress={() => onSelect(value)}
              role={multiple ? 'checkbox' : 'radio'}
            >
              <ListRow
                subtitle={hint}
                title={label}
                trailing={selectedValues.includes(value) && <Icon color="primary" glyph={Check} />}
              />
            </Touchable>
          ))}
        </CardList>
      )}
      {matches.length > MAX_VISIBLE_OPTIONS && (
        <Typography centered color="muted" variant="caption">
          {t('common.searchForMore')}
        </Typography>
      )}
    </>
  );
}

export function OptionSheet<Value extends string>(props: Props<Value>): ReactNode {
  return (
    <Sheet onClose={props.onClose} title={props.title}>
      <OptionList {...props} />
      {props.footer}
    </Sheet>
  );
}
