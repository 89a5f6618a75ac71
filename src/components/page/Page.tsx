import type { ReactElement, ReactNode } from "react";
import { ScrollView, StyleSheet } from "react-native";

import { SPACING } from "@/theme/metrics";

import { useScrollProps } from "../useScrollProps";
import { PageFrame } from "./PageFrame";
import { PageHeading, type PageHeadingProps } from "./PageHeading";
import { usePageContentStyle } from "./usePageContentStyle";

export interface PageProps extends PageHeadingProps {
  actions?: ReactNode;
  children?: ReactNode;
}

export function Page({ actions, children, ...headingProps }: PageProps): ReactElement {
  return (
    <PageFrame actions={actions}>
      <ScrollView {...useScrollProps()} contentContainerStyle={[usePageContentStyle(), styles.content]}>
        <PageHeading {...headingProps} />
        {children}
      </ScrollView>
    </PageFrame>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.betweenCards },
});
