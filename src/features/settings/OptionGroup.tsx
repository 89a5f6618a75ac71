import type { ReactElement } from "react";

import { Group } from "@/components/Group";
import { DISPLAY_OPTIONS, type DisplayOptionKey, type DisplaySection } from "@/core/records/displaySettings";

import { OptionControl } from "./OptionControl";

interface OptionGroupProps {
  section: DisplaySection;
}

const SECTION_TITLES: Record<DisplaySection, string | undefined> = {
  nightMode: undefined,
  constellations: "Constellations",
  stars: "Stars",
  objects: "Planets and deep sky",
  environment: "Surroundings",
  guides: "Grids and guides",
  labels: "Names",
};

const OPTION_KEYS = Object.keys(DISPLAY_OPTIONS) as DisplayOptionKey[];

export function OptionGroup({ section }: OptionGroupProps): ReactElement {
  return (
    <Group title={SECTION_TITLES[section]}>
      {OPTION_KEYS.filter((key) => DISPLAY_OPTIONS[key].section === section).map((key) => (
        <OptionControl key={key} optionKey={key} />
      ))}
    </Group>
  );
}
