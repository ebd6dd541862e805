export interface StartInputProps {
  label: string;
  /** On the community's clocks, with no zone: 2027-03-28T18:00. */
  value: string | null;
  onChange: (value: string | null) => void;
}
