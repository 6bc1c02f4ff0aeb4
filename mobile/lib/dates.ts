import dayjs from 'dayjs';

export function getTimestamp(): string {
  return dayjs().toISOString();
}

export function formatDate(timestamp: string): string {
  return dayjs(timestamp).format('D MMM YYYY');
}

export function formatIsoDate(timestamp: string): string {
  return dayjs(timestamp).format('YYYY-MM-DD');
}

export function formatTime(timestamp: string): string {
  return dayjs(timestamp).format('HH:mm');
}
