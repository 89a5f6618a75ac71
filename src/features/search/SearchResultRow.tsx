import { memo, type ReactElement } from "react";
import { Keyboard } from "react-native";

import { RoundButton } from "@/components/RoundButton";
import type { Sky } from "@/core/astro/types";
import type { SkyObject } from "@/core/catalog/types";
import { ObjectRow } from "@/features/objects/ObjectRow";
import { useOpenObjectDetail } from "@/navigation/useOpenObjectDetail";
import { useShowInSky } from "@/navigation/useShowInSky";

interface SearchResultRowProps {
  object: SkyObject;
  alias: string | undefined;
  sky: Sky;
}

/** Compares ids, because each search decodes its objects afresh. */
function arePropsEqual(previous: SearchResultRowProps, next: SearchResultRowProps): boolean {
  return previous.object.id === next.object.id && previous.alias === next.alias && previous.sky === next.sky;
}

/** Memoised, so that a keystroke renders only the rows that it changes. */
export const SearchResultRow = memo(function SearchResultRow({
  object,
  alias,
  sky,
}: SearchResultRowProps): ReactElement {
  const showInSky = useShowInSky();
  const openObjectDetail = useOpenObjectDetail();

  function showObject(): void {
    Keyboard.dismiss();
    showInSky({ object });
  }

  function showDetails(): void {
    Keyboard.dismiss();
    openObjectDetail(object.id);
  }

  return (
    <ObjectRow
      object={object}
      alias={alias}
      sky={sky}
      onPress={showObject}
      actions={
        <RoundButton
          label={`Details of ${object.name}`}
          icon="information-circle-outline"
          variant="plain"
          onPress={showDetails}
        />
      }
      testID="search-result"
    />
  );
}, arePropsEqual);
