import type { ReactElement } from "react";

import { EmptyState } from "@/components/EmptyState";
import type { Listing } from "@/core/search/searchListing";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useFavourites } from "@/state/useFavourites";

import type { SearchCriteria } from "./useSearchListing";

interface NoResultsProps {
  listing: Listing;
  criteria: SearchCriteria;
  onChange(changes: Partial<SearchCriteria>): void;
}

interface Advice {
  message: string;
  remedy?: { label: string; changes: Partial<SearchCriteria> };
}

const NO_FAVOURITES_ADVICE: Advice = {
  message: "Tap the heart on any object’s page to keep it here.",
  remedy: { label: "Find an object", changes: { tab: "all" } },
};

function getNoMatchAdvice({ notice, suggestion }: Listing, { tab, filter }: SearchCriteria): Advice {
  if (notice !== undefined) return { message: notice };
  if (suggestion !== undefined) {
    return { message: "Did you mean this?", remedy: { label: suggestion, changes: { query: suggestion } } };
  }
  if (tab === "favourites" || filter !== "all") {
    return {
      message: tab === "favourites" ? "Only your favourites were searched." : "Only one type of object was searched.",
      remedy: { label: "Search everything", changes: { tab: "all", filter: "all" } },
    };
  }
  return {
    message:
      "Try a name, a catalogue number such as NGC\u00A07000, or coordinates such as 5h\u00A035m\u00A0−5°\u00A023′.",
  };
}

export function NoResults({ listing, criteria, onChange }: NoResultsProps): ReactElement {
  const hasNoFavourites = useFavourites().favourites.length === 0 && criteria.tab === "favourites";
  const title = hasNoFavourites ? "No favourites yet" : "No objects match";
  const { message, remedy } = hasNoFavourites ? NO_FAVOURITES_ADVICE : getNoMatchAdvice(listing, criteria);
  useAnnouncement(title);
  return (
    <EmptyState
      icon={hasNoFavourites ? "heart-outline" : "search-outline"}
      title={title}
      message={message}
      action={remedy && { label: remedy.label, onPress: () => onChange(remedy.changes) }}
    />
  );
}
