import { useState, type ReactElement } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';
import { useStore } from 'zustand';

import type { Application } from '@/stores/application';

import { loadSample, SAMPLE_SIZES } from './sample/loadSample';
import { scenario, SCENARIO_OPTIONS, type ScenarioName } from './scenario';

interface OptionProps {
  label: string;
  isSelected?: boolean;
  onPress: () => void;
}

function Option({ label, isSelected = false, onPress }: OptionProps): ReactElement {
  return (
    <Pressable
      role="button"
      onPress={onPress}
      style={[styles.option, isSelected && styles.selected]}
    >
      <Text style={styles.text}>{label}</Text>
    </Pressable>
  );
}

/** A tab on the screen's edge that loads a sample collection or makes a service slow or fail. */
export function DevPanel({ application }: { application: Application }): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const state = useStore(application.store);
  const currentScenario = useStore(scenario);

  if (!isOpen) {
    return (
      <View style={styles.handle}>
        <Option label="Dev" onPress={() => setIsOpen(true)} />
      </View>
    );
  }
  return (
    <View style={styles.panel}>
      <View style={styles.row}>
        {Object.values(SAMPLE_SIZES).map((size) => (
          <Option
            key={size.recordCount}
            label={`Load ${size.recordCount} records`}
            onPress={() => {
              setIsOpen(false);
              if (state.status === 'ready') void loadSample(state.stores.collection, size);
            }}
          />
        ))}
      </View>
      {(Object.keys(SCENARIO_OPTIONS) as ScenarioName[]).map((name) => (
        <View key={name} style={styles.row}>
          <Text style={styles.text}>{name}</Text>
          {SCENARIO_OPTIONS[name].map((value) => (
            <Option
              key={value}
              label={value}
              isSelected={currentScenario[name] === value}
              onPress={() => scenario.setState({ [name]: value })}
            />
          ))}
        </View>
      ))}
      <Option label="Close" onPress={() => setIsOpen(false)} />
    </View>
  );
}

const styles = StyleSheet.create({
  handle: { position: 'absolute', top: '66%', start: -6, opacity: 0.7 },
  panel: {
    position: 'absolute',
    top: 64,
    start: 12,
    end: 12,
    gap: 14,
    maxWidth: 480,
    padding: 16,
    borderRadius: 12,
    backgroundColor: '#11151F',
  },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6 },
  option: { padding: 10, borderRadius: 8, backgroundColor: '#2A3247' },
  selected: { backgroundColor: '#AD4100' },
  text: { color: '#FFFFFF', fontSize: 13, textAlign: 'center' },
});
