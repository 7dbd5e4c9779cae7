import type { TFunction } from 'i18next';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { regions } from '../../rules/regions';
import { foldForSearch } from '../../rules/search';
import { useSetup } from '../../state/hooks';
import { Note } from '../../ui/message';
import { ChoiceRow } from '../../ui/row';
import { TextField } from '../../ui/text-field';
import { DoneFooter } from '../shared/done-footer';
import { useBackToSettings } from '../shared/page';
import { ListPage } from '../shared/list-page';
import { useChange } from '../shared/use-change';

interface Country {
  code: string;
  name: string;
  prefix: string;
  searchText: string;
}

export function CountryScreen(): ReactElement {
  const { t, i18n } = useTranslation();
  const { defaultRegion } = useSetup().settings;
  const { change, refusal } = useChange();
  const [query, setQuery] = useState('');
  // Ordered once, so that no row moves under the finger that chose it.
  const [countries] = useState(() => listCountries(t, i18n.language, defaultRegion));
  const wanted = foldForSearch(query.trim());
  const matches = countries.filter((country) => country.searchText.includes(wanted));

  return (
    <ListPage
      title={t('country.title')}
      advice={t('country.advice')}
      back={useBackToSettings()}
      footer={<DoneFooter refusal={refusal} />}
      sections={[{ data: matches }]}
      keyOf={(country) => country.code}
      renderRow={({ code, name, prefix }) => (
        <ChoiceRow
          role="radio"
          title={name}
          value={prefix}
          checked={code === defaultRegion}
          onPress={() => change({ type: 'setPreferences', preferences: { defaultRegion: code } })}
        />
      )}
    >
      <TextField kind="search" label={t('country.search')} value={query} onChange={setQuery} />
      {matches.length === 0 && <Note tone="soft">{t('country.noMatch')}</Note>}
    </ListPage>
  );
}

/** The current country, then the others by name. */
function listCountries(t: TFunction, language: string, currentCode: string): Country[] {
  const countries = regions().map(({ code, callingCode }) => {
    const name = t(`countries.${code}`);
    const prefix = `+${callingCode}`;
    return { code, name, prefix, searchText: foldForSearch(`${name} ${code} ${prefix}`) };
  });

  const collator = new Intl.Collator(language);
  countries.sort((first, second) => collator.compare(first.name, second.name));
  const current = countries.filter(({ code }) => code === currentCode);
  const others = countries.filter(({ code }) => code !== currentCode);
  return [...current, ...others];
}
