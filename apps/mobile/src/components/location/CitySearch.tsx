import { searchCities } from '@catkin/core/cities';
import type { Place } from '@catkin/core/location';
import { useState, type ReactNode } from 'react';

import { loadCityIndex } from '../../data/load-cities';
import { TextField } from '../ui/controls/TextField';
import { EmptyState } from '../ui/feedback/EmptyState';
import { PlaceList } from './PlaceList';

const MAX_RESULT_COUNT = 8;

interface CitySearchProps {
  autoFocus?: boolean;
  onSelect: (place: Place) => void;
  /** Shown while the field is empty. */
  children: ReactNode;
}

export function CitySearch({ autoFocus, onSelect, children }: CitySearchProps) {
  const [query, setQuery] = useState('');
  const hasQuery = query.trim() !== '';
  const cities = hasQuery ? searchCities(loadCityIndex(), query, MAX_RESULT_COUNT) : [];

  return (
    <>
      <TextField
        label="City"
        placeholder="Such as Portland, ME"
        value={query}
        onChangeText={setQuery}
        onFocus={() => loadCityIndex()}
        onSubmitEditing={() => cities[0] && onSelect(cities[0])}
        autoFocus={autoFocus}
        autoCapitalize="words"
        autoCorrect={false}
        clearButtonMode="while-editing"
        enterKeyHint="search"
        testID="city-search"
      />
      {!hasQuery && children}
      {cities.length > 0 && (
        <PlaceList places={cities} onSelect={onSelect} rowTestID="city-result" />
      )}
      {hasQuery && cities.length === 0 && (
        <EmptyState
          icon="search-outline"
          title="No city by that name"
          text="Check the spelling, or try the nearest larger city."
        />
      )}
    </>
  );
}
