import { useState, type ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "@/components/AppText";
import { RoundButton } from "@/components/RoundButton";
import { Sheet } from "@/components/Sheet";

const TITLE = "What the words mean";

const DEFINITIONS = {
  Altitude: "Height above the horizon: 0° is level and 90° is straight up. A fist at arm’s length covers about 10°.",
  Azimuth: "Compass direction: north is 0°, east 90°, south 180° and west 270°.",
  Transit: "When it stands highest in the sky, about halfway between rising and setting.",
  "Magnitude (mag)":
    "Brightness, counted backwards: the lower the number, the brighter. The eye reaches about 3 in a city and 6 under a dark sky.",
  "Angles (° ′ ″)":
    "Degrees, arcminutes and arcseconds. Each is a sixtieth of the one before. The Moon is about 30′ wide.",
  "RA and Dec":
    "Right ascension and declination, the sky’s longitude and latitude. The grid drifts slowly: J2000 is where it stood in 2000, as atlases print it.",
  "AU and light year":
    "An astronomical unit is the distance from the Earth to the Sun. A light year, the distance light travels in a year, is about 63,000 of them.",
};

export function GlossaryButton(): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <RoundButton label={TITLE} icon="help" onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title={TITLE} onClose={() => setIsOpen(false)}>
          {Object.entries(DEFINITIONS).map(([term, definition]) => (
            <View key={term} accessible>
              <AppText variant="rowTitle" color="accent">
                {term}
              </AppText>
              <AppText>{definition}</AppText>
            </View>
          ))}
        </Sheet>
      )}
    </>
  );
}
