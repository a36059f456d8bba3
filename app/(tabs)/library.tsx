export { Library as default } from "@/lib/components/library/library";
