import {LIMITS} from '@sillage/domain/limits';
import {debounce} from 'es-toolkit';
import {type ReactElement, useEffect, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {SearchField} from '@/components/blocks/SearchField/SearchField';

const DEBOUNCE_MS = 250;

/** Holds the typed text, so that a keystroke neither renders the list nor starts a query. */
export function GroupSearchField({onSearch}: {onSearch: (text: string) => void}): ReactElement {
  const {t} = useTranslation();
  const [text, setText] = useState('');
  const scheduleSearch = useMemo(() => debounce(onSearch, DEBOUNCE_MS), [onSearch]);

  useEffect(() => () => scheduleSearch.cancel(), [scheduleSearch]);

  function handleChangeText(value: string): void {
    setText(value);
    scheduleSearch(value);
  }

  return (
    <SearchField
      placeholder={t('groups.list.search')}
      value={text}
      maxLength={LIMITS.labelMaxLength}
      onChangeText={handleChangeText}
      className="mx-4 mb-2 mt-1"
    />
  );
}
