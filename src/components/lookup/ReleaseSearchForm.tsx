import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View, type TextInputInstance } from 'react-native';

import { Button } from '@/components/ui/Button';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { FieldError, TextField, type TextFieldProps } from '@/components/ui/TextField';
import { MAX_NAME_LENGTH } from '@/domain/recordSchema';
import type { ReleaseQuery } from '@/services/lookup/LookupSource';
import { space } from '@/theme/layout';

const EMPTY_TEXTS = { artist: '', title: '', catalogNo: '' };

type SearchType = 'name' | 'catalogNo';
type Texts = typeof EMPTY_TEXTS;

/** Returns null when the fields that `type` uses are blank. */
function createQuery(type: SearchType, texts: Texts): ReleaseQuery | null {
  const [artist, title, catalogNo] = [
    texts.artist.trim(),
    texts.title.trim(),
    texts.catalogNo.trim(),
  ];
  if (type === 'catalogNo') return catalogNo ? { type, catalogNo } : null;
  return artist || title ? { type, artist, title } : null;
}

interface ReleaseSearchFormProps {
  onSearch: (query: ReleaseQuery) => void;
}

/** Searches on submit only, because the sources allow one request a second. */
export function ReleaseSearchForm({ onSearch }: ReleaseSearchFormProps): ReactElement {
  const { t } = useTranslation();
  const [type, setType] = useState<SearchType>('name');
  const [texts, setTexts] = useState(EMPTY_TEXTS);
  const [hasSubmittedBlank, setHasSubmittedBlank] = useState(false);
  const titleRef = useRef<TextInputInstance>(null);
  const query = createQuery(type, texts);

  function submitQuery(): void {
    setHasSubmittedBlank(query === null);
    if (query === null) return;
    Keyboard.dismiss();
    onSearch(query);
  }

  function getFieldProps(name: keyof Texts): TextFieldProps {
    return {
      label: t(`record.fields.${name}`),
      value: texts[name],
      maxLength: MAX_NAME_LENGTH,
      autoCorrect: false,
      autoCapitalize: name === 'catalogNo' ? 'characters' : 'words',
      returnKeyType: 'search',
      onChangeText: (text) => setTexts((current) => ({ ...current, [name]: text })),
      onSubmitEditing: submitQuery,
    };
  }

  return (
    <View style={styles.form}>
      <SegmentedControl
        label={t('releaseSearch.modeLabel')}
        options={[
          { value: 'name', label: t('releaseSearch.byName') },
          { value: 'catalogNo', label: t('record.fields.catalogNo') },
        ]}
        value={type}
        onChange={setType}
      />
      {type === 'name' ? (
        <>
          <TextField
            {...getFieldProps('artist')}
            returnKeyType="next"
            submitBehavior="submit"
            onSubmitEditing={() => titleRef.current?.focus()}
          />
          <TextField {...getFieldProps('title')} ref={titleRef} />
        </>
      ) : (
        <TextField {...getFieldProps('catalogNo')} hint={t('releaseSearch.catalogNoHint')} />
      )}
      {hasSubmittedBlank && query === null && (
        <FieldError message={t('releaseSearch.emptyQuery')} />
      )}
      <Button label={t('releaseSearch.action')} icon="search" onPress={submitQuery} />
    </View>
  );
}

const styles = StyleSheet.create({ form: { gap: space.md } });
