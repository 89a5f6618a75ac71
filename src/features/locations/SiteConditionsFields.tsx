import type { ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "@/components/AppText";
import { SegmentedField } from "@/components/SegmentedField";
import { SliderField } from "@/components/SliderField";
import { LIGHT_POLLUTION_LEVELS, type LightPollution } from "@/core/astro/skyBrightness";
import { MAX_OBSTRUCTION_ALTITUDE_DEG, type SiteConditions } from "@/core/records/locations";

import { LIGHT_POLLUTION_LABELS } from "./lightPollutionLabels";

interface SiteConditionsFieldsProps {
  conditions: SiteConditions;
  onChange(conditions: SiteConditions): void;
}

const LIGHT_POLLUTION_DESCRIPTIONS: Record<LightPollution, string> = {
  city: "Only the Moon, planets and brighter stars show.",
  suburb: "Constellations show, but little of the Milky Way.",
  rural: "The Milky Way is easy to see, with a glow over towns.",
  darkSite: "No lights at all, and more stars than you can count.",
};

export function SiteConditionsFields({ conditions, onChange }: SiteConditionsFieldsProps): ReactElement {
  return (
    <>
      <SegmentedField
        label="Light pollution"
        hasLargeLabel
        caption={LIGHT_POLLUTION_DESCRIPTIONS[conditions.lightPollution]}
        options={LIGHT_POLLUTION_LEVELS.map((value) => ({ value, label: LIGHT_POLLUTION_LABELS[value] }))}
        value={conditions.lightPollution}
        onChange={(lightPollution) => onChange({ ...conditions, lightPollution })}
      />

      <View>
        <SliderField
          label="Lowest clear altitude"
          min={0}
          max={MAX_OBSTRUCTION_ALTITUDE_DEG}
          step={5}
          value={conditions.minAltitudeDeg}
          formatValue={(altitudeDeg) => `${altitudeDeg}°`}
          onChange={(minAltitudeDeg) => onChange({ ...conditions, minAltitudeDeg })}
        />
        <AppText variant="caption">How high trees and roofs reach. A fist at arm’s length is about 10°.</AppText>
      </View>
    </>
  );
}
