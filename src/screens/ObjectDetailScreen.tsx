import { useCallback, type ReactElement } from "react";
import { ScrollView } from "react-native";

import { EmptyState } from "@/components/EmptyState";
import { ErrorState } from "@/components/ErrorState";
import { PageFrame } from "@/components/page/PageFrame";
import { usePageContentStyle } from "@/components/page/usePageContentStyle";
import { Spinner } from "@/components/Spinner";
import { useScrollProps } from "@/components/useScrollProps";
import { ObjectPage } from "@/features/objectDetail/ObjectPage";
import { useAsyncValue } from "@/hooks/useAsyncValue";
import type { ScreenProps } from "@/navigation/routes";
import { useLatestParams } from "@/navigation/useLatestParams";
import { useCatalog } from "@/state/catalog";
import { useSkyViewStores } from "@/state/SkyViewProvider";
import { useStoreSelector } from "@/state/store";

export function ObjectDetailScreen({ route, navigation }: ScreenProps<"ObjectDetail">): ReactElement {
  const { name } = useLatestParams(route);
  const catalog = useCatalog();
  const scrollProps = useScrollProps();
  const contentStyle = usePageContentStyle();
  const { selectedObject } = useSkyViewStores();
  const { status, value, retry } = useAsyncValue(useCallback(() => catalog.loadObject(name), [catalog, name]));
  // The selected object is already in memory, so its page opens without a loading frame.
  const object = useStoreSelector(selectedObject, (selected) => (selected?.id === name ? selected : value));
  if (object) return <ObjectPage key={object.id} object={object} />;

  return (
    <PageFrame>
      <ScrollView {...scrollProps} contentContainerStyle={contentStyle}>
        {status === "loading" && <Spinner label="Loading" />}
        {status === "failed" && (
          <ErrorState
            title="This object could not be loaded"
            message="Part of the catalogue could not be read."
            onRetry={retry}
          />
        )}
        {status === "loaded" && (
          <EmptyState
            icon="help-outline"
            title="Object not found"
            message="Nothing in the catalogue has the name in this link. It may be spelt differently here."
            action={{ label: "Search for it", onPress: () => navigation.navigate("Search", { q: name }) }}
          />
        )}
      </ScrollView>
    </PageFrame>
  );
}
