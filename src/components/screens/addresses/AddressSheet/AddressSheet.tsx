import type {AddressResult} from '@sillage/domain/addresses/address';
import type {Point} from '@sillage/domain/geo/point';
import {type ReactElement, type ReactNode, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';
import {SearchField} from '@/components/blocks/SearchField/SearchField';
import {Sheet} from '@/components/blocks/Sheet/Sheet';
import {Text} from '@/components/blocks/Text/Text';
import {useIsOnline} from '@/hooks/useIsOnline';
import {AddressResults} from './components/AddressResults';
import {useAddressSearch} from './hooks/useAddressSearch';

// A minimum height keeps the search field still while the results change.
const MIN_HEIGHT_RATIO = 0.76;

interface AddressSheetProps {
  isOpen: boolean;
  title: string;
  /** Followed by `onClose`. */
  onSelect: (result: AddressResult) => void;
  onClose: () => void;
  /** Nearer results rank higher. */
  referencePoint?: Point | null;
  /** Shown while the query is empty. As in any sheet, they cannot read the screen's contexts. */
  children?: ReactNode;
}

export function AddressSheet({
  isOpen,
  title,
  onSelect,
  onClose,
  referencePoint = null,
  children,
}: AddressSheetProps): ReactElement {
  const {t} = useTranslation();
  const {height} = useWindowDimensions();
  const isOnline = useIsOnline();
  const [text, setText] = useState('');
  const query = text.trim();
  const search = useAddressSearch(query, referencePoint);

  if (!isOpen && text !== '') {
    setText('');
  }

  function handleSelect(result: AddressResult): void {
    onSelect(result);
    onClose();
  }

  return (
    <Sheet isOpen={isOpen} title={title} onClose={onClose}>
      <View className="gap-4" style={{minHeight: height * MIN_HEIGHT_RATIO}}>
        <SearchField
          placeholder={t('addresses.placeholder')}
          value={text}
          onChangeText={setText}
          isBusy={search.isSearching && isOnline}
          autoFocus={!children}
        />
        {query === '' ? (
          <>
            {children}
            <Text variant="caption" color="muted" className="px-1">
              {t('addresses.hint')}
            </Text>
          </>
        ) : (
          <AddressResults search={search} isOnline={isOnline} onSelect={handleSelect} />
        )}
      </View>
    </Sheet>
  );
}
