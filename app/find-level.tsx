export { FindLevel as default } from "@/lib/components/placement/find-level";
