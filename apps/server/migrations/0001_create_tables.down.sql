DROP TABLE provider_calls;
DROP TABLE pollen_map_states;
DROP TABLE source_entries;
