import { useState } from 'react';
import type { ProgressListener } from '../../../services/Archiver';

export interface TaskProgress {
  title: string;
  /** `null` until the task first reports its progress. */
  percent: number | null;
}

/** Tracks a long task for `ProgressDialog`. `progress` is `null` while no task runs. */
export function useProgressTask() {
  const [title, setTitle] = useState<string | null>(null);
  const [percent, setPercent] = useState<number | null>(null);

  async function runTask<Result>(
    taskTitle: string,
    task: (onProgress: ProgressListener) => Promise<Result>,
  ): Promise<Result> {
    setTitle(taskTitle);
    setPercent(null);
    try {
      return await task(fraction => setPercent(Math.floor(fraction * 100)));
    } finally {
      setTitle(null);
    }
  }

  const progress: TaskProgress | null = title === null ? null : { title, percent };
  return { progress, runTask };
}
