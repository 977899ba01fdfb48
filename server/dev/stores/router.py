"""The side of the fake stores that a phone talks to. dev/payments in the app calls these routes."""

from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, HTTPException, Query

from dev.stand_ins import StandInsDep
from dev.stores.ledger import PRICE_BY_PLAN, FakePurchase, FakeState
from dev.stores.stores import FakeStores
from tallywave.schemas import ApiModel
from tallywave.subscriptions.enums import Store
from tallywave.subscriptions.stores.base import PLAN_BY_PRODUCT_ID, PRODUCT_ID_BY_PLAN

router = APIRouter(prefix="/dev/store")


class Product(ApiModel):
    product_id: str
    display_price: str
    price: float


class Customer(ApiModel):
    store: Store
    customer_id: str
    account_id: UUID | None = None


class Order(Customer):
    product_id: str
    is_pending: bool = False
    replaced_id: str | None = None


class PurchaseChange(ApiModel):
    state: FakeState | None = None
    is_finished: bool = False


class PurchaseView(ApiModel):
    id: str
    product_id: str
    token: str
    state: FakeState
    is_entitled: bool
    is_finished: bool


def describe_purchase(purchase: FakePurchase, stores: FakeStores) -> PurchaseView:
    return PurchaseView(
        id=purchase.id,
        product_id=PRODUCT_ID_BY_PLAN[purchase.plan_id],
        token=stores.get_token(purchase),
        state=purchase.state,
        is_entitled=purchase.is_entitled,
        is_finished=purchase.is_finished,
    )


def is_owned_by(purchase: FakePurchase, customer: Customer) -> bool:
    if purchase.store is not customer.store:
        return False
    if purchase.customer_id is None:
        return purchase.account_id == customer.account_id
    return purchase.customer_id == customer.customer_id


@router.get("/products")
def list_products() -> list[Product]:
    return [
        Product(product_id=PRODUCT_ID_BY_PLAN[plan], display_price=f"${price}", price=price)
        for plan, price in PRICE_BY_PLAN.items()
    ]


@router.get("/purchases")
def list_purchases(
    customer: Annotated[Customer, Query()], stand_ins: StandInsDep
) -> list[PurchaseView]:
    return [
        describe_purchase(purchase, stand_ins.stores)
        for purchase in stand_ins.stores.ledger.list_purchases()
        if is_owned_by(purchase, customer)
    ]


@router.post("/purchases")
def create_purchase(order: Order, stand_ins: StandInsDep) -> PurchaseView:
    purchase = stand_ins.stores.create_purchase(
        order.account_id,
        store=order.store,
        plan_id=PLAN_BY_PRODUCT_ID[order.product_id],
        is_pending=order.is_pending,
        customer_id=order.customer_id,
        replaced_id=order.replaced_id,
    )
    return describe_purchase(purchase, stand_ins.stores)


@router.patch("/purchases/{purchase_id}", status_code=204)
def change_purchase(purchase_id: str, change: PurchaseChange, stand_ins: StandInsDep) -> None:
    purchase = stand_ins.stores.ledger.find_purchase(purchase_id)
    if purchase is None:
        raise HTTPException(HTTPStatus.NOT_FOUND, f"No purchase has id {purchase_id}")
    if change.state:
        stand_ins.stores.ledger.change_state(purchase, change.state)
    if change.is_finished:
        purchase.is_finished = True
