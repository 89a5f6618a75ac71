import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";

import { SPACING } from "@/theme/metrics";

import { FormScrollView } from "../keyboard/FormScrollView";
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
      <FormScrollView contentContainerStyle={[usePageContentStyle(), styles.content]}>
        <PageHeading {...headingProps} />
        {children}
      </FormScrollView>
    </PageFrame>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.betweenCards },
});
