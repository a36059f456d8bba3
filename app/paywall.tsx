export { Paywall as default } from "@/lib/components/premium/paywall";
