import { useMemo } from 'react';
import { useStore } from 'zustand';

import {
  isPublisherEnabled,
  isRubricEnabled,
  sortRubrics,
  type Publisher,
  type Sources,
} from '@/domain/sources';

import { useRuntime } from './useRuntime';
import { useSettings } from './useSettings';

export interface RubricOption {
  id: string;
  /** In the interface language. */
  title: string;
  isEnabled: boolean;
}

export interface PublisherOption extends Omit<Publisher, 'enabled'> {
  isEnabled: boolean;
}

export function useSources(): Sources {
  return useStore(useRuntime().catalog.state, ({ sources }) => sources);
}

/** The rubrics that the server offers, in the reader's order, with the reader's switches. */
export function useRubrics(): RubricOption[] {
  const { rubrics } = useSources();
  const settings = useSettings();
  return useMemo(
    () =>
      sortRubrics(rubrics, settings.rubricOrder)
        .filter(({ enabled }) => enabled)
        .map((rubric) => ({
          id: rubric.id,
          title: rubric.titles[settings.language],
          isEnabled: isRubricEnabled(rubric, settings),
        })),
    [rubrics, settings],
  );
}

/** The publishers that the server collects, in its order, with the reader's switches. */
export function usePublishers(): PublisherOption[] {
  const { publishers } = useSources();
  const settings = useSettings();
  return useMemo(
    () =>
      publishers
        .filter(({ enabled }) => enabled)
        .map((publisher) => ({ ...publisher, isEnabled: isPublisherEnabled(publisher, settings) })),
    [publishers, settings],
  );
}

export function usePublisher(id: string): Publisher | undefined {
  return useStore(useRuntime().catalog.state, ({ sources }) =>
    sources.publishers.find((publisher) => publisher.id === id),
  );
}
